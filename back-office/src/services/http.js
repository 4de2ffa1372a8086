import axios from "axios";
import { t } from "../locales/index.js";
import { readSession, saveSession } from "./session.js";

const TIMEOUT_MS = 15_000;

const toFailure = ({ response }) => {
	if (!response) return { message: t("errors.unreachable") };
	return {
		message: t("errors.unexpected"),
		...response.data?.error,
		status: response.status,
	};
};

/** Gives the answer's body, or rejects with `{ message, status?, fields? }`. */
export const callApi = async (request, token = readSession().token) => {
	const headers = { Authorization: token && `Bearer ${token}` };
	try {
		const { data } = await axios({ ...request, headers, timeout: TIMEOUT_MS });
		return data;
	} catch (error) {
		const failure = toFailure(error);
		if (failure.status === 401 && token && token === readSession().token)
			saveSession({ ended: true });
		throw failure;
	}
};

export const post = (url, data, token) => callApi({ method: "POST", url, data }, token);
