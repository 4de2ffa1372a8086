import { decideOnProvider } from "../services/approvals.js";
import {
	cancelAndRefund,
	dismissCase,
	refundCompletedJob,
} from "../services/interventions.js";
import {
	readCaseQueue,
	readProviderRecord,
	readProviderWallet,
	readRequestRecord,
	searchProviders,
	searchRequests,
} from "../services/records.js";

export const listProviders = ({ input }) => searchProviders(input);
export const showProvider = ({ params }) => readProviderRecord(params.id);
export const showWallet = ({ params, input }) =>
	readProviderWallet(params.id, input.cursor);
export const listRequests = ({ input }) => searchRequests(input);
export const showRequest = ({ params }) => readRequestRecord(params.id);
export const listCases = ({ input }) => readCaseQueue(input);

export const decide = action => async req => {
	await decideOnProvider(req.user, req.params.id, action, req.input.reason);
	return showProvider(req);
};

export const cancel = async req => {
	await cancelAndRefund(req.user, req.params.id, req.input.reason);
	return showRequest(req);
};

export const refund = async req => {
	await refundCompletedJob(req.user, req.params.id, req.input.reason);
	return showRequest(req);
};

export const dismiss = async ({ user, params, input }) =>
	readRequestRecord(await dismissCase(user, params.id, input.note));
