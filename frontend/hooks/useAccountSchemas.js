import { accountSchemas } from "@roadside/rules";
import { useMemo } from "react";
import { useConfig } from "./useConfig";

/** Empty until the server has said which country's numbers need no `+`; it judges alone till then. */
export const useAccountSchemas = () => {
	const { defaultCountry } = useConfig();
	return useMemo(
		() => (defaultCountry ? accountSchemas(defaultCountry) : {}),
		[defaultCountry],
	);
};
