import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { dismissAuthSession, openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";
import {
	checkOut,
	currentRoute,
	fill,
	goTo,
	loseSignal,
	restartApp,
	scenes,
	server,
	startApp,
	tap,
	waitForCall,
	waitForRoute,
} from "./support";
import { passTime } from "./support/provider";

const PAY = "Pay $100.00";
const PAY_CALL = /^POST .*\/pay$/;
const NOTE = "Note and directions (optional)";

/** The phone's browser, where the customer gives `outcome` and is sent back to the app. */
const atCheckout = outcome =>
	openAuthSessionAsync.mockImplementation(async url => {
		await checkOut(url, outcome);
		return { type: "success" };
	});

const openPayment = async ({ remembered, alreadyPaid } = {}) => {
	const [customer, provider] = await Promise.all([scenes.customer(), scenes.provider()]);
	if (remembered) {
		const earlier = await scenes.book(customer, provider);
		const { checkoutUrl } = await customer.post(`/requests/${earlier.id}/pay`, {
			rememberCard: true,
		});
		await checkOut(checkoutUrl, remembered);
		await scenes.until(customer, earlier, "paid");
		await customer.post(`/requests/${earlier.id}/cancel`);
	}
	if (alreadyPaid) await scenes.requestAt("paid", customer, await scenes.provider());
	const need = { ...provider.spot, vehicleType: "car", problemType: "flat_tyre" };
	const { items } = await customer.get(`/providers?${new URLSearchParams(need)}`);
	await startApp(customer);
	if (alreadyPaid) await tap("Back");
	await screen.findByRole("radio", { name: "Flat tyre" });
	await goTo("Payment", {
		problemType: "flat_tyre",
		vehicleId: customer.vehicle.id,
		pin: provider.spot,
		provider: items.find(({ id }) => id === provider.id),
	});
	const openRequests = async () => (await customer.get("/requests?open=true")).items;
	return { customer, provider, openRequests };
};

const attemptsFor = async ({ id }) =>
	(await scenes.anyone.get("/trial/ledger")).items.filter(row => row.requestId === id);

beforeEach(() => atCheckout("approve"));

test("a double tap makes one request and one charge, with the note and the consent", async () => {
	const { customer, openRequests } = await openPayment();
	await fill({ [NOTE]: "Northbound <b>past</b> exit 12" });
	await tap(/Remember my card/, "checkbox");
	const pay = screen.getByRole("button", { name: PAY });
	fireEvent.press(pay);
	fireEvent.press(pay);

	await waitForRoute("RequestStatus");
	const requests = await openRequests();
	expect(requests).toMatchObject([
		{ status: "paid", incident: { note: "Northbound <b>past</b> exit 12" } },
	]);
	expect(await attemptsFor(requests[0])).toMatchObject([{ charged: 10_000 }]);
	expect(openAuthSessionAsync.mock.calls).toEqual([
		[expect.any(String), "roadside://payment-return", { preferEphemeralSession: true }],
	]);
	expect((await customer.get("/me")).rememberedCard).toEqual({ last4: "4242" });
});

test("a second payment for one vehicle waits for the customer's word", async () => {
	const { openRequests } = await openPayment({ alreadyPaid: true });
	const [first] = await openRequests();
	await tap(PAY);
	await tap("Open that request");
	expect(currentRoute()).toMatchObject({
		name: "RequestStatus",
		params: { requestId: first.id },
	});
	expect(server.calls("POST /incidents")).toEqual([]);

	await tap("Back");
	await tap(PAY);
	await tap(`${PAY} for a second`);
	await waitForRoute("RequestStatus");
	expect(await openRequests()).toMatchObject([{ status: "paid" }, { status: "paid" }]);
});

test("a declined checkout stays here, and the next try pays the same request", async () => {
	const { customer, provider, openRequests } = await openPayment();
	atCheckout("decline");
	await tap(PAY);
	await screen.findByText(/Your card was declined/);
	expect(currentRoute().name).toBe("Payment");
	expect((await provider.get("/notifications")).items).toEqual([]);
	const [{ id }] = await openRequests();

	atCheckout("approve");
	await tap(PAY);
	await waitForRoute("RequestStatus");
	expect(currentRoute().params).toEqual({ requestId: id });
	expect((await customer.get("/me")).rememberedCard).toBeNull();
});

test("a checkout that never comes back is closed once the server has the money", async () => {
	await openPayment();
	openAuthSessionAsync.mockImplementation(url => new Promise(() => checkOut(url)));
	await tap(PAY);
	await waitForRoute("RequestStatus");
	// Android's call would throw.
	expect(dismissAuthSession).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
});

test("a remembered card that is declined gives way to another card", async () => {
	await openPayment({ remembered: "approve_once" });
	await tap(PAY);
	await screen.findByText("Payment failed");
	expect(openAuthSessionAsync).not.toHaveBeenCalled();

	await tap("Another card", "radio");
	await tap(PAY);
	await waitForRoute("RequestStatus");
});

test("when the answer to Pay is lost, it confirms and offers no second charge", async () => {
	const { openRequests } = await openPayment({ remembered: "approve" });
	server.loseAnswer(PAY_CALL);
	const reconnect = server.unreachable("GET /requests/");
	await tap(PAY);
	await screen.findByRole("button", { name: "Confirming payment", disabled: true });
	expect(screen.queryByRole("button", { name: /^Pay|Retry/ })).toBeNull();

	reconnect();
	await waitForRoute("RequestStatus");
	expect(server.calls(PAY_CALL)).toHaveLength(1);
	expect(await attemptsFor((await openRequests())[0])).toMatchObject([
		{ charged: 10_000 },
	]);
});

test("when Pay never reached the server, it says so after checking", async () => {
	await openPayment();
	const reconnect = server.unreachable(PAY_CALL);
	await tap(PAY);
	await screen.findByRole("button", { name: "Confirming payment" });
	passTime(10_000);
	await screen.findByText("The payment did not go through");

	reconnect();
	await tap(PAY);
	await waitForRoute("RequestStatus");
});

test("going back while money is moving leads to its status, and cancels nothing", async () => {
	const { openRequests } = await openPayment();
	atCheckout("process");
	await tap(PAY);
	await screen.findByRole("button", { name: "Confirming payment" });
	await tap("Back");
	await waitForRoute("RequestStatus");
	await screen.findByRole("heading", { name: "Confirming payment" });
	expect(screen.queryByRole("button", { name: "Continue to payment" })).toBeNull();

	await checkOut(openAuthSessionAsync.mock.calls[0][0]);
	await screen.findByLabelText(/^Paid at/);
	expect(await openRequests()).toHaveLength(1);
});

test("a booking whose answer was lost is not made twice", async () => {
	const { customer } = await openPayment();
	const mend = server.loseAnswer(/^POST \/requests$/);
	await tap(PAY);
	await screen.findByText(/No connection/);
	mend();
	await tap("Retry");
	await waitForRoute("RequestStatus");
	expect((await customer.get("/requests")).items).toHaveLength(1);
});

test("a changed price must be agreed before any money moves", async () => {
	const { provider, openRequests } = await openPayment();
	await provider.put("/provider/profile", {
		...(await provider.get("/provider/profile")),
		prices: [{ problemType: "flat_tyre", amount: 12_500 }],
	});
	await tap(PAY);
	await screen.findByText(/now asks \$125\.00, not \$100\.00/);
	expect(server.calls(PAY_CALL)).toEqual([]);

	await tap("Agree and pay $125.00");
	await waitForRoute("RequestStatus");
	expect(await openRequests()).toMatchObject([{ price: 12_500 }]);
});

test("a provider who has gone is explained, with the way to another", async () => {
	const { provider } = await openPayment();
	await provider.put("/provider/availability", { available: false });
	await tap(PAY);
	await screen.findByText(/cannot take your request now. Nothing was charged/);
	await tap("Choose another provider");
	expect(currentRoute().name).not.toBe("Payment");
	expect(server.calls(PAY_CALL)).toEqual([]);
});

test("with no signal Pay is blocked until it returns", async () => {
	await openPayment();
	const restore = await loseSignal();
	await screen.findByRole("button", { name: "Retry" });
	expect(screen.getByRole("button", { name: PAY })).toBeDisabled();
	await restore();
	await tap(PAY);
	await waitForRoute("RequestStatus");
});

describe("after checkout is closed unpaid", () => {
	const closeCheckout = async () => {
		const scene = await openPayment();
		openAuthSessionAsync.mockResolvedValue({ type: "cancel" });
		await fill({ [NOTE]: "Behind the petrol station" });
		await tap(PAY);
		await waitForCall(PAY_CALL);
		await screen.findByRole("button", { name: PAY, disabled: false });
		return scene;
	};

	test("going back frees the vehicle", async () => {
		const { customer, openRequests } = await closeCheckout();
		await tap("Back");
		await waitFor(async () => expect(await openRequests()).toEqual([]));
		await customer.delete(`/vehicles/${customer.vehicle.id}`);
	});

	test("a restart reopens the same order and the same attempt", async () => {
		const { openRequests } = await closeCheckout();
		await restartApp();
		expect(await screen.findByLabelText(NOTE)).toHaveDisplayValue(
			"Behind the petrol station",
		);
		atCheckout("approve");
		await tap(PAY);
		await waitForRoute("RequestStatus");
		expect(await attemptsFor((await openRequests())[0])).toHaveLength(1);
	});

	test("money that lands all the same moves the screen on", async () => {
		await closeCheckout();
		await act(() => checkOut(openAuthSessionAsync.mock.calls[0][0]));
		await waitForRoute("RequestStatus");
	});

	test("a request that has lapsed is booked afresh", async () => {
		const { customer, openRequests } = await closeCheckout();
		const [{ id }] = await openRequests();
		await customer.post(`/requests/${id}/cancel`);
		atCheckout("approve");
		await tap(PAY);
		await screen.findByText("This payment timed out");
		await tap(PAY);
		await waitForRoute("RequestStatus");
		expect(currentRoute().params.requestId).not.toBe(id);
	});
});
