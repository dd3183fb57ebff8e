import { createContext } from "react";

/** False in a tab that stays mounted behind another screen. */
export const IsScreenFocusedContext = createContext(true);
