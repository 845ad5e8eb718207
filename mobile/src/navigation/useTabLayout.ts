import { useAssignedTransports } from "../hooks/useAssignedTransports";
import { useProfile, useSessionStore } from "../store/sessionStore";
import { useIsWideLayout } from "../theme/useIsWideLayout";
import { arrangeTabs, type TabLayout } from "./tabs";

export function useTabLayout(): TabLayout {
  const { role } = useProfile();
  const principals = useSessionStore((state) => state.principals);
  const { bundles } = useAssignedTransports();
  const flags = Object.values(principals).map((principal) => principal.licence_flags);
  return arrangeTabs({
    role,
    isWide: useIsWideLayout(),
    hasOwnTransports: bundles.length > 0,
    isMapLicensed: flags.some(({ map }) => map),
    isChatLicensed: flags.some(({ chat }) => chat),
  });
}
