import { coarsePosition, describePlace } from "../services/places.js";

export const showAddress = async ({ input }) => ({ address: await describePlace(input) });
export const showCoarsePosition = ({ ip, input }) => coarsePosition({ ip, ...input });
