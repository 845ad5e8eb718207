import type { TransportState } from "@tallyway/domain/model/transports";
import { dequal } from "dequal";
import { randomUUID } from "expo-crypto";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { requestConfirmation } from "../../../components/feedback/confirmation";
import { showToast } from "../../../components/feedback/toast";
import { useSchemaForm } from "../../../components/form/useSchemaForm";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { getErrorCode } from "../../../services/firebase/serverError";
import { describeServerError } from "../../dispatch/describeServerError";
import { createOrder, editOrder } from "../api";
import { orderFormSchema, type Order, type OrderForm, type OrderValues } from "../orderForm";

export interface OrderDraft {
  /** The `external_id` of a new transport. It stays the same across retries. */
  external_id: string;
  /** The stored order that the editing began from. */
  base_values: OrderValues;
  values: OrderValues;
}

export interface OrderEditorOptions {
  carrierId: string;
  /** Null for a new transport. */
  stored: TransportState | null;
  /** The stored order as it is now, or the empty form. */
  storedValues: OrderValues;
  draft: OrderDraft | null;
  saveDraft: (draft: OrderDraft) => void;
  clearDraft: () => Promise<void>;
}

interface OrderEditor {
  form: OrderForm;
  isRestored: boolean;
  /** Someone else has changed the order since the editing began. */
  hasConflict: boolean;
  errorMessage: string | null;
  submitOrder: () => Promise<void>;
  discardChanges: () => void;
}

export function useOrderEditor({
  carrierId,
  stored,
  storedValues,
  draft,
  saveDraft,
  clearDraft,
}: OrderEditorOptions): OrderEditor {
  const { t } = useTranslation("editor");
  const { goBack, replace } = useAppNavigation();
  const [externalId, setExternalId] = useState(() => draft?.external_id ?? randomUUID());
  const [baseValues, setBaseValues] = useState(draft?.base_values ?? storedValues);
  const [isRestored, setIsRestored] = useState(draft !== null);
  const [serverMessage, setServerMessage] = useState<string | null>(null);
  const isSaved = useRef(false);
  const form = useSchemaForm(orderFormSchema, { defaultValues: draft?.values ?? storedValues });
  const { subscribe, formState } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          if (isSaved.current) return;
          if (dequal(values, baseValues)) void clearDraft();
          else saveDraft({ external_id: externalId, base_values: baseValues, values });
        },
      }),
    [baseValues, clearDraft, externalId, saveDraft, subscribe],
  );

  const hasConflict = stored !== null && !formState.isSubmitting && !dequal(baseValues, storedValues);

  const describeError = (error: unknown): string => {
    const code = getErrorCode(error);
    if (code === "aborted") return t("errors.changed");
    return code === "failed-precondition" ? t("errors.reported") : describeServerError(error);
  };

  const saveOrder = async (order: Order): Promise<void> => {
    setServerMessage(null);
    const confirmation = {
      title: t("conflict.question"),
      message: t("conflict.message"),
      confirmLabel: t("conflict.overwrite"),
      isDestructive: true,
    };
    if (hasConflict && !(await requestConfirmation(confirmation))) return;
    try {
      const createdId = stored
        ? await editOrder(stored, order)
        : await createOrder(carrierId, externalId, order);
      isSaved.current = true;
      await clearDraft();
      showToast({ message: t("saved", { reference: order.reference }) });
      if (typeof createdId === "string") replace("TransportDetail", { transportId: createdId });
      else goBack();
    } catch (error) {
      setServerMessage(describeError(error));
    }
  };

  return {
    form,
    isRestored,
    hasConflict,
    errorMessage: Object.keys(formState.errors).length > 0 ? t("errors.fields") : serverMessage,
    submitOrder: () => form.handleSubmit(saveOrder)(),
    discardChanges: () => {
      form.reset(storedValues);
      setBaseValues(storedValues);
      setExternalId(randomUUID());
      setIsRestored(false);
      setServerMessage(null);
      void clearDraft();
    },
  };
}
