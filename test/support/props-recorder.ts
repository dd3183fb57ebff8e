import { createElement, type FunctionComponent, type RefObject, useImperativeHandle } from "react";

export type PropsRecorder<Props> = {
  Component: FunctionComponent<Props>;
  /** Returns null while `Component` is not mounted. */
  getProps(): Props | null;
};

type RecorderProps = { props: unknown; propsRef: RefObject<unknown> };

function Recorder({ props, propsRef }: RecorderProps): null {
  useImperativeHandle(propsRef, () => props);
  return null;
}

/** Creates a component that renders nothing and exposes its props to the test. */
export function createPropsRecorder<Props>(): PropsRecorder<Props> {
  const propsRef: RefObject<Props | null> = { current: null };
  return {
    Component: (props) => createElement(Recorder, { props, propsRef }),
    getProps: () => propsRef.current,
  };
}
