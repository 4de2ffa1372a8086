import axios from "axios";
import { i18n } from "../locales";
import { API_URL } from "./buildConfig";
import { recheckConnection } from "./connectivity";
import { readCredentials } from "./credentials";

const client = axios.create({ baseURL: API_URL, timeout: 15_000 });
const deadTokenListeners = new Set();

/** Calls `listener` when the server answers 401 to the saved token. Returns the way to stop. */
export const onDeadToken = listener => {
	deadTokenListeners.add(listener);
	return () => deadTokenListeners.delete(listener);
};

const worded = code => ({ code, message: i18n.t(`common.errors.${code}`) });

const describeFailure = ({ response, code }) => {
	if (!response) {
		const cause = code === "ECONNABORTED" ? "timeout" : "unreachable";
		return { ...worded(cause), status: null, retryable: true };
	}
	// A proxy in front of the API answers in its own way.
	const { status, data } = response;
	const error = data?.error?.code ? data.error : worded("unexpected");
	return { ...error, status, retryable: status >= 500 || status === 429 };
};

const savedToken = async () => (await readCredentials())?.token;

/**
 * Calls the API as the signed-in user, and resolves to the answer's body. It rejects with
 * `{ status, code, message, retryable, fields? }`, where `status` is null if no answer came.
 */
export const callApi = async ({ token: givenToken, ...request }) => {
	const token = givenToken ?? (await savedToken());
	const headers = token ? { Authorization: `Bearer ${token}` } : {};
	try {
		return (await client.request({ ...request, headers })).data;
	} catch (cause) {
		const failure = describeFailure(cause);
		if (!failure.status && !axios.isCancel(cause)) recheckConnection();
		// A late answer to an earlier session must not end this one.
		if (failure.status === 401 && token && token === (await savedToken())) {
			deadTokenListeners.forEach(listener => listener());
		}
		throw failure;
	}
};
