import * as z from "zod";
import type { Carrier } from "../model/companies";
import { defineCallable } from "./defineCallable";

/** The carriers of a stakeholder's principal. Their documents hold invite codes, so stakeholders cannot read them. */
export const listCarriersCallable = defineCallable<{ carriers: Pick<Carrier, "id" | "name">[] }>()(
  "listCarriers",
  z.object({}),
);
