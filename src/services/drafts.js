import { withDatabase } from "@/repositories/database";
import { draftSlot } from "@/repositories/slots";

export const keepDraft = (draft) => withDatabase((db) => draftSlot.write(db, draft));
export const forgetDraft = () => withDatabase(draftSlot.clear);
