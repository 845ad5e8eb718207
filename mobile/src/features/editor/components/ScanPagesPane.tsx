import type { Attachment } from "@tallyway/domain/model/reports";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, ScrollView } from "react-native";
import Section from "../../../components/ui/Section";
import { useMediaUrl } from "../../../hooks/useMediaUrl";
import { createStyleHook } from "../../../theme/createStyleHook";
import AttachmentGallery from "../../photos/components/AttachmentGallery";

function PageImage({ page, label }: { page: Attachment; label: string }): ReactNode {
  const styles = useStyles();
  const { url } = useMediaUrl(page);
  return (
    url && (
      <Image source={{ uri: url }} alt={label} aria-label={label} resizeMode="contain" style={styles.page} />
    )
  );
}

/** The scanned pages at reading size. The thumbnails show the loading state and open the full-screen viewer. */
export default function ScanPagesPane({ pages }: { pages: Attachment[] }): ReactNode {
  const { t } = useTranslation("editor");
  const styles = useStyles();
  return (
    <ScrollView style={styles.pane} contentContainerStyle={styles.content}>
      <Section title={t("pages")}>
        <AttachmentGallery attachments={pages} />
        {pages.map(
          (page, index) =>
            page.mime !== "application/pdf" && (
              <PageImage key={page.id} page={page} label={t("page", { number: index + 1 })} />
            ),
        )}
      </Section>
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  pane: { flex: 1, borderRightWidth: 1, borderColor: colors.hairline, backgroundColor: colors.neutralTint },
  content: { padding: spacing.lg },
  page: {
    width: "100%",
    aspectRatio: Math.SQRT1_2,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
}));
