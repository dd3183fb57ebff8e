import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { createStorageStatusStore, type StorageFailure } from "../storage/storage-status";
import { useAppServices } from "./app-services";
import type { AppStores } from "./app-stores";
import { startBackgroundTasks } from "./background-tasks";
import { loadAppStores } from "./load-app-stores";

type LaunchState =
  | { status: "loading"; stores: null }
  | { status: "newerFormat"; stores: null }
  | { status: "ready"; stores: AppStores };

type AppLaunch = LaunchState & { storageFailure: StorageFailure | null };

/** Loads the stores, and runs the background tasks while mounted. */
export function useAppLaunch(): AppLaunch {
  const services = useAppServices();
  const [storageStatus] = useState(createStorageStatusStore);
  const storageFailure = useStore(storageStatus, (status) => status.failure);
  const [state, setState] = useState<LaunchState>({ status: "loading", stores: null });
  const [launchError, setLaunchError] = useState<Error | null>(null);

  useEffect(() => {
    loadAppStores(services, storageStatus).then(
      (stores) =>
        setState(stores === null ? { status: "newerFormat", stores } : { status: "ready", stores }),
      setLaunchError,
    );
  }, [services, storageStatus]);

  useEffect(
    () => (state.stores === null ? undefined : startBackgroundTasks(state.stores)),
    [state.stores],
  );

  // Thrown during render so that the error boundary shows the recovery screen.
  if (launchError !== null) {
    throw launchError;
  }
  return { ...state, storageFailure };
}
