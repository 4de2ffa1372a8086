import { saveCredentials } from "../services/credentials";
import { callApi, onDeadToken } from "../services/http";
import { scenes, server, waitForCall } from "./support";

test("a refusal keeps the server's code, message and fields", async () => {
	await expect(
		callApi({ url: "/auth/sign-in", method: "POST", data: {} }),
	).rejects.toMatchObject({
		status: 422,
		retryable: false,
		fields: { phone: "Fill this in." },
	});
});

test("a failure that is not the API's own is put in words, and may be retried", async () => {
	server.refuse("GET /config", 502, "Bad Gateway");
	await expect(callApi({ url: "/config" })).rejects.toEqual({
		status: 502,
		code: "unexpected",
		message: "Something went wrong on our side. Try again.",
		retryable: true,
	});
});

test("no answer in time is told apart from no connection", async () => {
	server.slow("GET /config");
	server.unreachable("GET /health");
	await expect(callApi({ url: "/config", timeout: 50 })).rejects.toMatchObject({
		status: null,
		code: "timeout",
	});
	await expect(callApi({ url: "/health" })).rejects.toMatchObject({
		status: null,
		code: "unreachable",
	});
});

test("a late 401 for an earlier session leaves the new one alone", async () => {
	const onDead = jest.fn();
	const stopListening = onDeadToken(onDead);
	await saveCredentials({ token: "ended", userId: "earlier" });
	const release = server.slow("GET /me");
	const late = callApi({ url: "/me" });
	await waitForCall("GET /me");

	const { token, id } = await scenes.customer();
	await saveCredentials({ token, userId: id });
	release();
	await expect(late).rejects.toMatchObject({ status: 401 });
	expect(onDead).not.toHaveBeenCalled();
	stopListening();
});
