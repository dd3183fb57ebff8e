import { createContext } from "react";

/** True inside a Viewfinder that is too short for controls of the regular size. */
export const IsCompactContext = createContext(false);
