import { createFunctions } from "./createFunctions";

export default createFunctions();
