import { assignDriverCallable } from "@tallyway/domain/callables/transports";
import { LIMITS } from "@tallyway/domain/limits";
import type { Transport } from "@tallyway/domain/model/transports";
import type { UserProfile } from "@tallyway/domain/model/users";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { showToast } from "../../../components/feedback/toast";
import Button from "../../../components/ui/Button";
import EmptyState from "../../../components/ui/EmptyState";
import ErrorState from "../../../components/ui/ErrorState";
import LoadingState from "../../../components/ui/LoadingState";
import Notice from "../../../components/ui/Notice";
import Sheet from "../../../components/ui/Sheet";
import TextField from "../../../components/ui/TextField";
import { callServer } from "../../../services/firebase/callServer";
import { useProfile } from "../../../store/sessionStore";
import { createStyleHook } from "../../../theme/createStyleHook";
import { filterMembers, MIN_SEARCHABLE_MEMBER_COUNT } from "../../team/filterMembers";
import { useTeam } from "../../team/hooks/useTeam";
import { useServerAction } from "../hooks/useServerAction";
import DriverOption from "./DriverOption";

const PAGE_SIZE = 15;

interface Props {
  transports: readonly Transport[];
  onClose: () => void;
  onAssigned?: () => void;
}

export default function AssignSheet({ transports, onClose, onAssigned }: Props): ReactNode {
  const { t } = useTranslation(["dispatch", "common", "team"]);
  const styles = useStyles();
  const profile = useProfile();
  const { members, hasFailed, retryLoading } = useTeam();
  const { runAction, isPending, errorMessage } = useServerAction("inline");
  const onlyTransport = transports.length === 1 ? transports[0] : undefined;
  const currentChoice = { driverId: onlyTransport?.driver_id, plate: onlyTransport?.vehicle_plate };
  const [choice, setChoice] = useState(currentChoice);
  const [typedPlate, setTypedPlate] = useState<string | null>(null);
  const [searchText, setSearchText] = useState("");
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);

  const getRank = ({ id, role }: UserProfile): number =>
    [id === currentChoice.driverId, role === "driver", id === profile.id, true].indexOf(true);
  const drivers = (members ?? [])
    .filter(({ status }) => status === "active")
    .sort((left, right) => getRank(left) - getRank(right));
  const matches = filterMembers(drivers, searchText);
  const selectedDriver = drivers.find(({ id }) => id === choice.driverId);
  const plate = typedPlate ?? choice.plate ?? "";
  const isOverLimit = transports.length > LIMITS.maxTransportsPerAssignment;
  const notice = isOverLimit
    ? t("assign.tooMany", { limit: LIMITS.maxTransportsPerAssignment })
    : errorMessage;

  const saveAssignment = (driver: UserProfile | null): Promise<void> =>
    runAction(async () => {
      const { skipped_transport_ids: skippedIds } = await callServer(assignDriverCallable, {
        transport_ids: transports.map(({ id }) => id),
        driver_id: driver?.id ?? null,
        vehicle_plate: driver ? plate : null,
      });
      const count = transports.length - skippedIds.length;
      showToast({
        message: driver
          ? t("assign.assigned", { count, name: driver.display_name })
          : t("assign.unassigned", { count }),
        ...(skippedIds.length > 0 && {
          tone: "warning",
          description: t("assign.skipped", { count: skippedIds.length }),
        }),
      });
      onClose();
      onAssigned?.();
    });

  return (
    <Sheet
      isVisible
      title={
        onlyTransport
          ? t("assign.titleOne", { reference: onlyTransport.reference })
          : t("assign.titleMany", { count: transports.length })
      }
      onClose={onClose}
      footer={
        <>
          {notice && <Notice tone="danger" message={notice} />}
          <TextField
            label={t("assign.plate")}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={LIMITS.maxVehiclePlateLength}
            value={plate}
            onChangeText={setTypedPlate}
          />
          <View style={styles.buttons}>
            {transports.some((transport) => transport.driver_id !== null) && (
              <Button
                variant="secondary"
                label={t("assign.unassign")}
                isDisabled={isPending || isOverLimit}
                onPress={() => saveAssignment(null)}
              />
            )}
            <Button
              label={t("assign.confirm")}
              isLoading={isPending}
              isDisabled={!selectedDriver || isOverLimit}
              style={styles.confirm}
              onPress={() => selectedDriver && saveAssignment(selectedDriver)}
            />
          </View>
        </>
      }
    >
      {drivers.length >= MIN_SEARCHABLE_MEMBER_COUNT && (
        <TextField
          label={t("team:search")}
          placeholder={t("team:search")}
          isLabelHidden
          icon="search-outline"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {!members && (hasFailed ? <ErrorState onRetry={retryLoading} /> : <LoadingState />)}
      {members && matches.length === 0 && <EmptyState icon="search-outline" message={t("team:noMatches")} />}
      <View role="radiogroup" aria-label={t("filters.driver")} style={styles.options}>
        {matches.slice(0, rowLimit).map((driver) => (
          <DriverOption
            key={driver.id}
            driver={driver}
            isSelected={driver === selectedDriver}
            onSelect={(vehiclePlate) =>
              setChoice(
                driver.id === currentChoice.driverId
                  ? currentChoice
                  : { driverId: driver.id, plate: vehiclePlate },
              )
            }
          />
        ))}
      </View>
      {matches.length > rowLimit && (
        <Button
          variant="text"
          label={t("common:actions.showMore")}
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  options: { gap: spacing.sm },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  confirm: { flexGrow: 1 },
}));
