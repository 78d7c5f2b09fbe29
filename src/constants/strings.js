import { I18n } from "i18n-js";
import en from "@/constants/locales/en.json";

const i18n = new I18n({ en });

// One pass, so that a name such as "%{count}" is never taken for a placeholder itself.
i18n.interpolate = (_, message, values) => message.replace(/%\{(\w+)\}/g, (_, key) => values[key]);

export const t = (key, values) => i18n.t(key, values);
