import auth from "./auth.json";
import chat from "./chat.json";
import common from "./common.json";
import dispatch from "./dispatch.json";
import editor from "./editor.json";
import exportTexts from "./exports.json";
import help from "./help.json";
import imports from "./imports.json";
import links from "./links.json";
import location from "./location.json";
import map from "./map.json";
import overview from "./overview.json";
import photos from "./photos.json";
import proof from "./proof.json";
import reports from "./reports.json";
import scan from "./scan.json";
import settings from "./settings.json";
import sync from "./sync.json";
import team from "./team.json";
import tracking from "./tracking.json";
import transports from "./transports.json";

export default {
  auth,
  chat,
  common,
  dispatch,
  editor,
  exports: exportTexts,
  help,
  imports,
  links,
  location,
  map,
  overview,
  photos,
  proof,
  reports,
  scan,
  settings,
  sync,
  team,
  tracking,
  transports,
};
