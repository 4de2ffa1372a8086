import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { CoordinatesDialog } from "../../../components";
import { hasMap } from "../../shared/PlaceMap";
import { ConfirmPinDialog } from "./ConfirmPinDialog";
import { ListNotices } from "./ListNotices";
import { MapLayout } from "./MapLayout";
import { PlainLayout } from "./PlainLayout";
import { useHeading } from "./useHeading";
import { useLetdowns } from "./useLetdowns";
import { usePin } from "./usePin";
import { useProviders } from "./useProviders";
import { useSteadyRows } from "./useSteadyRows";

/** What the map should show (see `frameFor`), or null to leave it where the customer put it. */
const useAim = () => {
	const [{ aim, turn }, setState] = useState({ aim: "nearest", turn: 0 });
	return { aim, turn, aimAt: next => setState({ aim: next, turn: turn + 1 }) };
};

/** Finds the driver, lists who can help, and hands the choice to Payment. */
export const IncidentSearch = ({ problemType, note, vehicle, incident }) => {
	const navigation = useNavigation();
	const pin = usePin(incident);
	const list = useSteadyRows(
		useProviders({
			point: pin.point,
			vehicleType: vehicle.type,
			problemType,
			distrustCache: Boolean(incident),
		}),
	);
	const letdowns = useLetdowns(incident);
	const heading = useHeading({ list, problemType, vehicle });
	const camera = useAim();
	const sheetRef = useRef(null);
	const [typing, setTyping] = useState(false);
	const [unconfirmed, setUnconfirmed] = useState(null);

	const openPayment = ({ provider, point, address }) => {
		const unmoved = incident?.lat === point.lat && incident?.lng === point.lng;
		navigation.navigate("Payment", {
			...{ problemType, note, provider, address },
			vehicleId: vehicle.id,
			pin: point,
			incident: unmoved ? incident : undefined,
		});
	};
	const pick = provider => {
		const choice = { provider, point: pin.point, address: pin.address };
		if (pin.rough) setUnconfirmed(choice);
		else openPayment(choice);
	};
	const confirm = () => {
		setUnconfirmed(null);
		pin.place(unconfirmed.point);
		openPayment(unconfirmed);
	};
	const correct = () => {
		setUnconfirmed(null);
		if (hasMap()) sheetRef.current.collapse();
		else setTyping(true);
	};
	const setTyped = point => {
		setTyping(false);
		pin.place(point);
		camera.aimAt("nearest");
	};

	const onType = () => setTyping(true);
	const shared = {
		...{ pin, list, letdowns, heading, onType },
		header: <ListNotices {...{ pin, list, onType }} />,
		onPick: pick,
	};
	return (
		<>
			{hasMap() ? (
				<MapLayout {...shared} camera={camera} sheetRef={sheetRef} />
			) : (
				<PlainLayout {...shared} />
			)}
			{typing && (
				<CoordinatesDialog
					// Offering a guess to edit would let it pass for the customer's own word.
					initial={pin.rough ? undefined : pin.point}
					onSubmit={setTyped}
					onCancel={() => setTyping(false)}
				/>
			)}
			{unconfirmed && (
				<ConfirmPinDialog choice={unconfirmed} onConfirm={confirm} onCancel={correct} />
			)}
		</>
	);
};
