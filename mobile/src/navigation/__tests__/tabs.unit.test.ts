import { expect, test } from "vitest";
import { arrangeTabs } from "../tabs";

const DEFAULTS = {
  role: "dispatcher",
  isWide: false,
  hasOwnTransports: false,
  isMapLicensed: true,
  isChatLicensed: true,
};

test.each([
  [{ role: "driver", isChatLicensed: false }, "Transports Chats Settings", ""],
  [{}, "Board FleetMap Team Chats Settings", "Overview"],
  [{ hasOwnTransports: true }, "Board Transports FleetMap Chats Settings", "Overview Team"],
  [{ hasOwnTransports: true, isWide: true }, "Board Transports FleetMap Overview Team Chats Settings", ""],
  [{ isMapLicensed: false }, "Board Overview Team Chats Settings", ""],
  [{ role: "stakeholder" }, "Tracking Board FleetMap Chats Settings", "Overview"],
  [{ role: "stakeholder", isChatLicensed: false }, "Tracking Board FleetMap Overview Settings", ""],
])("%o shows %s", (conditions, expectedVisible, expectedOverflow) => {
  const { visibleTabs, overflowTabs } = arrangeTabs({ ...DEFAULTS, ...conditions });
  expect([visibleTabs.join(" "), overflowTabs.join(" ")]).toEqual([expectedVisible, expectedOverflow]);
});
