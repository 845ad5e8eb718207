import { LIMITS } from "@tallyway/domain/limits";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Platform, View, type TextInputKeyPressEvent } from "react-native";
import Button from "../../../components/ui/Button";
import IconButton from "../../../components/ui/IconButton";
import Notice from "../../../components/ui/Notice";
import TextField from "../../../components/ui/TextField";
import { createStyleHook } from "../../../theme/createStyleHook";
import { useTheme } from "../../../theme/useTheme";
import AttachmentGallery from "../../photos/components/AttachmentGallery";
import { usePhotoPicker } from "../../photos/hooks/usePhotoPicker";
import { useMessageDraft } from "../hooks/useMessageDraft";

type Props = { channelId: string; allowsPhotos: boolean; isDisabled: boolean };

/** In a browser, Enter sends and Shift+Enter starts a new line. */
function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  return (
    Platform.OS === "web" &&
    nativeEvent instanceof KeyboardEvent &&
    nativeEvent.key === "Enter" &&
    !nativeEvent.shiftKey &&
    !nativeEvent.isComposing
  );
}

export default function Composer({ channelId, allowsPhotos, isDisabled }: Props): ReactElement {
  const { t } = useTranslation(["chat", "common"]);
  const styles = useStyles();
  const { colors } = useTheme();
  const { text, photo, status, editDraft, sendDraft } = useMessageDraft(channelId);
  const picker = usePhotoPicker({ remainingCount: 1, onAdd: (file) => editDraft({ photo: file }) });
  const isBusy = status === "sending" || picker.isProcessing;
  const isTooLong = text.trim().length > LIMITS.maxChatMessageLength;
  const canSend = !isDisabled && !isBusy && !isTooLong && (text.trim() !== "" || photo !== null);

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (!isSendKey(event)) return;
    event.preventDefault();
    if (canSend) void sendDraft();
  }

  return (
    <>
      {status === "failed" && <Notice tone="danger" message={t("composer.sendFailed")} />}
      {isTooLong && (
        <Notice
          tone="danger"
          message={t("common:validation.maxLength", { count: LIMITS.maxChatMessageLength })}
        />
      )}
      {picker.errorMessage !== null && <Notice tone="danger" message={picker.errorMessage} />}
      {photo && (
        <View style={styles.row}>
          <AttachmentGallery attachments={[photo]} />
          <Button
            variant="text"
            label={t("composer.removePhoto")}
            isDisabled={isBusy}
            onPress={() => editDraft({ photo: null })}
          />
        </View>
      )}
      <View style={styles.row}>
        {allowsPhotos && !photo && (
          <View style={styles.photoButtons}>
            <IconButton
              icon="camera-outline"
              label={t("composer.takePhoto")}
              isDisabled={isDisabled}
              onPress={picker.openCamera}
            />
            <IconButton
              icon="image-outline"
              label={t("composer.choosePhoto")}
              isDisabled={isDisabled}
              onPress={picker.openGallery}
            />
          </View>
        )}
        <TextField
          multiline
          isLabelHidden
          label={t("composer.message")}
          placeholder={t("composer.message")}
          value={text}
          editable={!isDisabled}
          onChangeText={(value) => editDraft({ text: value })}
          onKeyPress={handleKeyPress}
          containerStyle={styles.field}
          style={styles.input}
        />
        {isBusy ? (
          <ActivityIndicator
            aria-label={t("composer.sending")}
            color={colors.accent}
            style={styles.spinner}
          />
        ) : (
          <IconButton
            variant="filled"
            icon="send"
            label={t("composer.send")}
            isDisabled={!canSend}
            onPress={sendDraft}
          />
        )}
      </View>
      {picker.cameraModal}
    </>
  );
}

const useStyles = createStyleHook(({ spacing, sizes }) => ({
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  photoButtons: { flexDirection: "row", marginLeft: -spacing.md, marginRight: -spacing.sm },
  field: { flex: 1 },
  input: { minHeight: sizes.target, maxHeight: sizes.target * 3 },
  spinner: { width: sizes.target, height: sizes.target },
}));
