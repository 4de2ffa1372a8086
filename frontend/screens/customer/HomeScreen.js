import { LIMITS } from "@roadside/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
	Button,
	IconButton,
	Input,
	PROBLEM_EMBLEMS,
	QueryBanner,
	Screen,
	Summary,
	Text,
} from "../../components";
import { useSession } from "../../hooks/useSession";
import { useGetVehiclesQuery } from "../../store/vehicles";
import { EmergencyBanner } from "./home/EmergencyBanner";
import { EndedRequestCard } from "./home/EndedRequestCard";
import { OpenRequestCard } from "./home/OpenRequestCard";
import { ProblemGrid } from "./home/ProblemGrid";
import { useCurrentRequests } from "./home/useCurrentRequests";
import { LocationPrimer } from "./incidentLocation/LocationPrimer";

const PLACES = [
	{ route: "MyRequests", icon: "history", label: "history.title" },
	{ route: "Vehicles", icon: "garage", label: "vehicles.title" },
	{ route: "Account", icon: "person", label: "account.title" },
];

export const HomeScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const { user } = useSession();
	const [problemType, setProblemType] = useState(null);
	const [note, setNote] = useState("");
	const { query, open, ended } = useCurrentRequests({ busy: Boolean(problemType) });
	// Loaded here so that the next screen, and the offline copy, already have them.
	useGetVehiclesQuery();

	const takesNote = problemType === "other";
	const proceed = () =>
		navigation.navigate("SelectVehicle", {
			problemType,
			note: (takesNote && note.trim()) || undefined,
		});

	const choice = takesNote ? (
		<Input
			label={t("common.optional", { label: t("home.note") })}
			icon="note"
			placeholder={t("home.notePlaceholder")}
			maxLength={LIMITS.note}
			value={note}
			onChange={setNote}
			enterKeyHint="next"
			onSubmitEditing={proceed}
		/>
	) : problemType === "accident" ? (
		<EmergencyBanner />
	) : (
		problemType && (
			<Summary
				size={40}
				{...PROBLEM_EMBLEMS[problemType]}
				title={t(`common.problem.${problemType}`)}
				subtitle={t("home.next")}
			/>
		)
	);

	return (
		<Screen
			title={t("common.appName")}
			subtitle={t("home.greeting", { name: user.fullName.split(/\s/)[0] })}
			actions={PLACES.map(({ route, icon, label }) => (
				<IconButton
					key={route}
					icon={icon}
					label={t(label)}
					onPress={() => navigation.navigate(route)}
				/>
			))}
			onRefresh={query.refetch}
			footer={
				<>
					{choice}
					<Button
						title={t("common.continue")}
						disabled={!problemType}
						onPress={proceed}
					/>
				</>
			}
		>
			<QueryBanner query={query} />
			{open.map(request => (
				<OpenRequestCard
					key={request.id}
					request={request}
					onPress={() => navigation.navigate("RequestStatus", { requestId: request.id })}
				/>
			))}
			{ended && <EndedRequestCard request={ended} />}
			<LocationPrimer problemType={problemType} />
			<Text role="heading" aria-level={2} variant="title">
				{t("home.question")}
			</Text>
			<ProblemGrid value={problemType} onChange={setProblemType} />
		</Screen>
	);
};
