import { KIND_EMBLEMS, RatingMark, Summary } from "../../../components";
import { CallButton } from "../../shared/CallButton";

export const ProviderRow = ({ provider }) => (
	<Summary
		{...KIND_EMBLEMS[provider.kind]}
		size={48}
		title={provider.businessName}
		end={<CallButton name={provider.businessName} phone={provider.phone} />}
	>
		<RatingMark {...provider} />
	</Summary>
);
