import { AppServicesContext } from "@berapa/client/app/app-services";
import { jest } from "@jest/globals";
import { act, screen, userEvent } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { createTestServices, type TestServices } from "./create-test-services";
import { applyLaunchState, type LaunchState } from "./launch-state";

const ROUTES_DIRECTORY = "apps/mobile/app";

type RenderAppOptions = LaunchState & {
  /** Runs after the state is stored and before the app mounts. */
  beforeLaunch?(services: TestServices): void | Promise<void>;
};

export type RenderedApp = {
  services: TestServices;
  user: ReturnType<typeof userEvent.setup>;
  getPathname(): string;
  /** Unmounts the app and mounts it again over the same services and storage. */
  restartApp(url?: string): Promise<void>;
};

/** Advances jest's fake timers, not `services.clock`, and renders the resulting updates. */
export async function advanceTimers(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function mountApp(
  services: TestServices,
  url: string,
): Promise<ReturnType<typeof renderRouter>> {
  const router = renderRouter(ROUTES_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <AppServicesContext value={services}>{children}</AppServicesContext>,
  });
  await advanceTimers(0);
  return router;
}

/** Mounts the real router, screens and stores over fake services, and waits for the launch. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const services = createTestServices();
  await applyLaunchState(services, options);
  await options.beforeLaunch?.(services);
  let router = await mountApp(services, options.url ?? "/");

  return {
    services,
    user: userEvent.setup({ advanceTimers }),
    getPathname: () => router.getPathname(),
    async restartApp(url = "/") {
      await advanceTimers(0);
      screen.unmount();
      router = await mountApp(services, url);
    },
  };
}
