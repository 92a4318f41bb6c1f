import { createContext } from "react";
import { PAGE_MARGIN } from "../theme/tokens";

/** Padding that keeps the end of a screen's scrolling content clear of the home bar and floating button. */
export const BottomPaddingContext = createContext(PAGE_MARGIN);
