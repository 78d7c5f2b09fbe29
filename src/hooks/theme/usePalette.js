import { createContext, useContext } from "react";
import { PALETTES } from "@/constants/colors";

export const PaletteContext = createContext(PALETTES.light);

export const usePalette = () => useContext(PaletteContext);
