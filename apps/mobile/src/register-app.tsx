import { type AppServices, AppServicesContext } from "@berapa/client/app/app-services";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { type ComponentType, Fragment, type PropsWithChildren, type ReactNode } from "react";
import { AppRouter } from "./app-router";

/** Registers the root component. The root layout hides the splash screen once it can render. */
export function registerApp(
  services: AppServices,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  void preventAutoHideAsync();

  registerRootComponent(
    (): ReactNode => (
      <AppServicesContext value={services}>
        <Wrapper>
          <AppRouter />
        </Wrapper>
      </AppServicesContext>
    ),
  );
}
