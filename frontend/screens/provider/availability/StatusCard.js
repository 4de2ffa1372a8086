import { ApprovalCard } from "./ApprovalCard";
import { AvailabilityCard } from "./AvailabilityCard";

export const StatusCard = ({ profile, onEdit }) =>
	profile.status === "approved" ? (
		<AvailabilityCard profile={profile} />
	) : (
		<ApprovalCard profile={profile} onEdit={onEdit} />
	);
