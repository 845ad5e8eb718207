import { LIMITS } from "@tallyway/domain/limits";
import { unitSchema } from "@tallyway/domain/model/stops";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/ui/Button";
import ChoiceGroup from "../../../components/ui/ChoiceGroup";
import Section from "../../../components/ui/Section";
import TextField from "../../../components/ui/TextField";
import { hasOrderDetails, type ScanDraft, type ScanErrors } from "../scanDraft";

interface Props {
  draft: ScanDraft;
  errors: ScanErrors;
  onChange: (fields: Partial<ScanDraft>) => void;
}

/** The optional addresses and goods of a new transport, collapsed until requested. */
export default function OrderDetailsFields({ draft, errors, onChange }: Props): ReactElement {
  const { t } = useTranslation(["scan", "common"]);
  const [isExpanded, setIsExpanded] = useState(hasOrderDetails(draft));
  if (!isExpanded) {
    return (
      <Button
        variant="secondary"
        icon="add"
        label={t("details.expand")}
        onPress={() => setIsExpanded(true)}
      />
    );
  }

  return (
    <Section title={t("details.title")}>
      <TextField
        label={t("details.pickupAddress")}
        value={draft.pickup_address}
        maxLength={LIMITS.maxAddressLength}
        onChangeText={(pickup_address) => onChange({ pickup_address })}
      />
      <TextField
        label={t("details.deliveryAddress")}
        value={draft.delivery_address}
        maxLength={LIMITS.maxAddressLength}
        onChangeText={(delivery_address) => onChange({ delivery_address })}
      />
      <TextField
        label={t("details.goods")}
        value={draft.goods_description}
        error={errors.goodsDescription ? t("errors.goodsDescription") : undefined}
        maxLength={LIMITS.maxGoodsDescriptionLength}
        onChangeText={(goods_description) => onChange({ goods_description })}
      />
      <TextField
        label={t("details.quantity")}
        value={draft.goods_quantity}
        error={errors.goodsQuantity ? t("errors.goodsQuantity") : undefined}
        inputMode="decimal"
        onChangeText={(goods_quantity) => onChange({ goods_quantity })}
      />
      <ChoiceGroup
        label={t("details.unit")}
        options={unitSchema.options.map((unit) => ({ value: unit, label: t(`common:unit.${unit}`) }))}
        value={draft.goods_unit}
        onChange={(goods_unit) => onChange({ goods_unit })}
      />
    </Section>
  );
}
