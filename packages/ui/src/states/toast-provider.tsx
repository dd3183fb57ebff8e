import { createContext, type ReactElement, type ReactNode, use, useMemo, useState } from "react";
import { Toast, type ToastOptions } from "./toast";

type ToastControls = {
  /** Replaces the visible toast, if any. */
  showToast(options: ToastOptions): void;
  hideToast(): void;
};

const ToastContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  const controls = use(ToastContext);
  if (controls === null) {
    throw new Error("useToast requires a ToastProvider ancestor");
  }
  return controls;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<{ id: number; options: ToastOptions } | null>(null);
  const controls = useMemo<ToastControls>(
    () => ({
      showToast: (options) => setToast((current) => ({ id: (current?.id ?? 0) + 1, options })),
      hideToast: () => setToast(null),
    }),
    [],
  );
  return (
    <ToastContext value={controls}>
      {children}
      {toast && <Toast key={toast.id} {...toast.options} onHide={controls.hideToast} />}
    </ToastContext>
  );
}
