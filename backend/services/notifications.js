import { inTransaction } from "../config/database.js";
import { notFound } from "../errors.js";
import { QUEUES, enqueue } from "../gateways/jobs.js";
import { emitToLocalUsers } from "../gateways/sockets.js";
import {
	findOwnNotification,
	findUnheard,
	findUsersBehind,
	listNotifications,
	markRead,
	markTexted,
	takeDueTexts,
} from "../models/Notification.js";
import { readDetail } from "../models/RequestDetail.js";
import { toPage } from "../models/paging.js";
import { move } from "./lifecycle.js";
import { withOwnRequest } from "./requests.js";
import { tryText } from "./texting.js";
import { notificationText } from "./texts.js";

const TEXT_RETRY_SECONDS = 5;

// After this long the news would only confuse.
const TEXT_WITHIN_SECONDS = 3600;

export const readNotifications = async (user, { after = "0", cursor = after, unread }) =>
	toPage(await listNotifications(user.id, cursor, unread), row => row.id);

/** The device has it. For a new request, that is what the customer is told as "received". */
export const acknowledge = async (user, id) => {
	const notification = await findOwnNotification(user.id, id);
	if (!notification) throw notFound("notification");
	if (notification.kind !== "new_request") return markRead(id);

	return withOwnRequest(user, notification.requestId, async request => {
		if (request.status === "paid") await move(request, "received", user);
		return markRead(id);
	});
};

/** Most notifications are acknowledged in time, so only the rest are given a job. */
export const queueDueTexts = () =>
	inTransaction(async () => {
		for (const id of await takeDueTexts()) enqueue(QUEUES.text, id);
	});

/** The job that texts what no device has acknowledged. Gives the seconds until a retry. */
export const textIfUnheard = async id => {
	const notification = await findUnheard(id);
	if (!notification) return null;

	const request = await readDetail(notification.requestId);
	const text = notificationText(notification, request);
	if (!text) return null;
	const age = (request.serverTime - notification.sentAt) / 1000;
	return tryText({
		to: notification.phone,
		text,
		about: { notificationId: id },
		retrySeconds: age < TEXT_WITHIN_SECONDS ? TEXT_RETRY_SECONDS : null,
		markSent: () => markTexted(id),
	});
};

/**
 * A message is lost if its node dies just after the commit, or the link between nodes is
 * down. The sockets stay open, so their devices must be told to look.
 */
export const promptCatchUp = async () =>
	emitToLocalUsers(await findUsersBehind(), "catch-up");
