import { book } from "../services/booking.js";
import { pay as startPayment } from "../services/checkout.js";
import { changeNote, createIncident } from "../services/incidents.js";
import { rateJob } from "../services/ratings.js";
import {
	advance,
	cancelRequest,
	listRequests,
	readRequest,
	reportProblem,
} from "../services/requests.js";

export const addIncident = ({ user, input }) => createIncident(user, input);
export const changeIncident = ({ user, params, input }) =>
	changeNote(user, params.id, input);
export const create = async ({ user, input }) =>
	readRequest(user, await book(user, input));
export const pay = ({ user, params, input }) => startPayment(user, params.id, input);
export const list = ({ user, input }) => listRequests(user, input);
export const show = ({ user, params }) => readRequest(user, params.id);
export const rate = ({ user, input }) => rateJob(user, input);

export const moveTo = status => async req => {
	await advance(req.user, req.params.id, status);
	return show(req);
};

export const refuse = async req => {
	await advance(req.user, req.params.id, "refused", { refusalReason: req.input.reason });
	return show(req);
};

export const cancel = async (req, res) => {
	if (!(await cancelRequest(req.user, req.params.id, req.input.reason))) res.status(202);
	return show(req);
};

export const report = async req => {
	await reportProblem(req.user, req.params.id, req.input.reason);
	return show(req);
};
