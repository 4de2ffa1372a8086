import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { tray } from "./native/expo-notifications";
import {
	currentRoute,
	fill,
	goTo,
	loseSignal,
	scenes,
	server,
	setAppState,
	startApp,
	tap,
	waitForRoute,
} from "./support";

const ARRIVED = { name: "Provider has arrived" };

const steps = () =>
	screen
		.getAllByRole("listitem")
		.map(step => step.props["aria-label"] ?? step.props.accessibilityLabel);

const openAt = async status => {
	const [customer, provider] = await Promise.all([scenes.customer(), scenes.provider()]);
	const request = await scenes.requestAt(status, customer, provider);
	await startApp(customer);
	await goTo("RequestStatus", { requestId: request.id });
	await screen.findByLabelText(/^Paid at/);
	return { customer, provider, request, path: `/requests/${request.id}` };
};

afterEach(() => jest.restoreAllMocks());

test("the time left is the server's, however wrong the phone's clock", async () => {
	const now = Date.now;
	jest.spyOn(Date, "now").mockImplementation(() => now() + 3_600_000);
	await openAt("received");
	expect(screen.getByLabelText(/^Time left to answer, [3-5]:\d\d$/)).toBeTruthy();
	expect(steps()).toEqual([
		expect.stringMatching(/^Paid at \d/),
		expect.stringMatching(/^Received at \d/),
		"Accepted or refused, not yet",
		"Arrived, not yet",
		"Completed, not yet",
	]);
	expect(screen.getByRole("button", ARRIVED)).toBeDisabled();
});

test("an accepted job follows the provider, then goes on to arrival and rating", async () => {
	tray.permission = "granted";
	const { provider, path } = await openAt("accepted");
	expect(screen.queryByRole("button", { name: "Cancel request" })).toBeNull();
	Linking.openURL.mockResolvedValue(true);
	await tap("Call Ridge Road Towing");
	expect(Linking.openURL).toHaveBeenCalledWith(`tel:${provider.phone}`);

	await provider.post("/provider/position", {
		...provider.spot,
		lat: provider.spot.lat + 0.1,
	});
	await setAppState("background");
	await setAppState("active");
	await screen.findByText("11.1 km from you");
	expect(screen.getByText("20 min")).toBeTruthy();

	await tap(ARRIVED.name);
	await screen.findByText("Help is here");
	await provider.post(`${path}/complete`);
	await tap("Rate job");
	expect(currentRoute().name).toBe("RateJob");
});

test("a refusal keeps its reason after the refund, and leads to the same incident", async () => {
	const { provider, request, path } = await openAt("paid");
	await provider.post(`${path}/refuse`, { reason: "Winch is <b>broken</b> {{price}}" });
	await screen.findByText("$100.00 refunded");
	expect(screen.getByText(/“Winch is <b>broken<\/b> {{price}}”/)).toBeTruthy();
	expect(steps().map(step => step.split(" ")[0])).toEqual([
		"Paid",
		"Received",
		"Refused",
		"Refunded",
	]);

	await tap("Choose another provider");
	expect(currentRoute()).toMatchObject({
		name: "IncidentLocation",
		params: { incident: { id: request.incidentId } },
	});
});

test("an ended request leads to the one that took its place", async () => {
	const { customer, provider, request, path } = await openAt("paid");
	const other = await scenes.provider(provider.spot, { businessName: "Valley Garage" });
	await provider.post(`${path}/refuse`);
	const booking = {
		incidentId: request.incidentId,
		providerId: other.id,
		quotedPrice: other.price,
	};
	const next = await scenes.pay(customer, await customer.post("/requests", booking));
	await other.post(`/requests/${next.id}/received`);

	await tap("See your request to Valley Garage");
	await screen.findByText("Waiting for an answer");
	expect(currentRoute().params.requestId).toBe(next.id);
});

test("a cancellation that fails is shown, and can be tried again", async () => {
	await openAt("paid");
	const mend = server.unreachable(/\/cancel$/);
	await tap("Cancel request");
	await tap("Yes, cancel it");
	await screen.findByText(/No connection/);
	mend();
	await tap("Yes, cancel it");
	await screen.findByText("You cancelled this request.");
	await screen.findByText("$100.00 refunded");
});

test("an arrival that cannot be sent shows one banner, which leaves with the outage", async () => {
	await openAt("accepted");
	const restore = await loseSignal();
	await tap(ARRIVED.name);
	await screen.findByText("Arrival is not confirmed yet. Tap again.");
	expect(screen.getAllByText(/No connection/)).toHaveLength(1);

	await restore();
	await waitFor(() => expect(screen.queryByText(/No connection/)).not.toBeOnTheScreen());
	await tap(ARRIVED.name);
	await screen.findByText("Help is here");
});

test("once accepted, a cancellation goes to the operator", async () => {
	const { customer, path } = await openAt("accepted");
	await tap("Ask to cancel");
	await tap("Ask Roadside");
	await screen.findByText(/^A cancellation was asked for/);
	expect(screen.queryByRole("button", { name: "Ask to cancel" })).toBeNull();
	expect(await customer.get(path)).toMatchObject({
		status: "accepted",
		case: { kind: "cancellation", status: "open" },
	});
});

test("a reported problem shows as open, and then with the operator's note", async () => {
	const { request } = await openAt("accepted");
	await tap("Report a problem");
	await fill({ "What happened?": "Nobody has come" });
	await tap("Send report");
	await screen.findByText("Roadside is looking into it");
	expect(screen.queryByRole("button", { name: "Report a problem" })).toBeNull();

	const operator = await scenes.operator();
	const { cases } = await operator.get(`/operator/requests/${request.id}`);
	expect(cases).toMatchObject([{ reason: "Nobody has come" }]);
	await operator.post(`/operator/cases/${cases[0].id}/dismiss`, {
		note: "They are two minutes away",
	});
	await waitFor(() =>
		expect(screen.getAllByText("They are two minutes away")).toHaveLength(2),
	);
});

test("an unpaid request opened from history can be paid", async () => {
	const [customer, provider] = await Promise.all([scenes.customer(), scenes.provider()]);
	const { id } = await scenes.book(customer, provider);
	await startApp(customer);
	await goTo("RequestStatus", { requestId: id });
	await tap("Continue to payment");
	await waitForRoute("Payment");
	await screen.findByRole("button", { name: "Pay $100.00", disabled: false });
	expect((await customer.get(`/requests/${id}`)).status).toBe("awaiting_payment");
});
