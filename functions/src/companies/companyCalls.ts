import { listCarriersCallable } from "@tallyway/domain/callables/companies";
import { HttpsError } from "firebase-functions/https";
import { defineCallHandler, type CallHandler } from "../calls/defineCallHandler";
import { getCollection } from "../store/collections";

export const companyCalls: CallHandler[] = [
  defineCallHandler(listCarriersCallable, async (context, user) => {
    if (user.role !== "stakeholder")
      throw new HttpsError("permission-denied", `User ${user.id} is not a stakeholder`);
    const snapshot = await getCollection(context, "carriers")
      .where("principal_ids", "array-contains", user.principal_id)
      .get();
    return { carriers: snapshot.docs.map((document) => ({ id: document.id, name: document.data().name })) };
  }),
];
