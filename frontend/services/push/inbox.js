import { OPEN_STATUSES } from "@roadside/rules";

const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 15_000;

// To a fresh sign-in, news of an ended request is history once it is this old.
const HISTORY_MS = 10 * 60_000;

/** Ids are decimal strings that can outgrow a number. */
const compareIds = (a, b) => a.length - b.length || Number(a > b) - Number(a < b);

const isHistory = ({ sentAt }, { status, serverTime }) =>
	!OPEN_STATUSES.includes(status) && new Date(serverTime) - new Date(sentAt) > HISTORY_MS;

const listUnread = async call => {
	const unread = [];
	let cursor;
	do {
		const page = await call({ url: "/notifications", params: { unread: true, cursor } });
		unread.push(...page.items);
		cursor = page.nextCursor;
	} while (cursor);
	return unread;
};

/**
 * One user's notifications on one device: each is shown once, in order, and only then
 * acknowledged. The server's unacknowledged list is the truth; a message only says "look".
 *
 * - `call` reaches the API as that user.
 * - `bookmark` keeps the last shown id across restarts; `read()` gives null after a sign-in.
 * - `show(notification, request)` resolves to false if the user cannot be told just now.
 *   That notification and those after it then wait, unacknowledged, for the next catch-up.
 * - `onCue(requestId)` says that the request has changed.
 */
export const createInbox = ({ call, bookmark, show, onCue }) => {
	// Messages are kept until shown, since another device may acknowledge them first.
	const heard = new Map();
	let shownUpTo;
	let closed = false;
	let underWay = Promise.resolve();
	let next = null;
	let retry;
	let failures = 0;

	const isNew = id => shownUpTo === null || compareIds(id, shownUpTo) > 0;

	const markShown = id => {
		shownUpTo = id;
		return bookmark.save(id);
	};

	const deliver = async (notification, skipsHistory) => {
		if (!heard.has(notification.id)) onCue(notification.requestId);
		const request = await call({ url: `/requests/${notification.requestId}` });
		if (closed) return false;
		return (
			(skipsHistory && isHistory(notification, request)) || show(notification, request)
		);
	};

	const showDue = async acknowledge => {
		shownUpTo ??= await bookmark.read();
		const justSignedIn = shownUpTo === null;
		// Taken before the list, which then holds whatever came before these.
		const due = new Map(heard);
		for (const unread of await listUnread(call)) due.set(unread.id, unread);

		for (const id of [...due.keys()].sort(compareIds)) {
			if (isNew(id)) {
				if (!(await deliver(due.get(id), justSignedIn))) return;
				await markShown(id);
			}
			heard.delete(id);
			// One that was shown before is still listed because its acknowledgement was lost.
			acknowledge(id);
		}
		if (shownUpTo === null && !closed) await markShown("0");
	};

	const retryUnless = succeeded => {
		failures = succeeded ? 0 : failures + 1;
		if (succeeded || closed) return;
		clearTimeout(retry);
		retry = setTimeout(
			catchUp,
			Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LAST_RETRY_MS),
		);
	};

	const outcomeOf = work =>
		work.then(
			() => true,
			() => false,
		);

	/** Resolves once all that was waiting has been dealt with, or a retry is set. Never rejects. */
	const catchUp = () => {
		if (next) return next;
		const acks = [];
		const acknowledge = id =>
			acks.push(outcomeOf(call({ method: "POST", url: `/notifications/${id}/ack` })));
		// The next round waits for this one's showing, but not for its acknowledgements.
		underWay = underWay.then(() => {
			next = null;
			return closed || outcomeOf(showDue(acknowledge));
		});
		next = underWay.then(async shown =>
			retryUnless(shown && (await Promise.all(acks)).every(Boolean)),
		);
		return next;
	};

	return {
		catchUp,
		/** Takes a channel's message. One with no `id` is a cue and nothing more. */
		hear: message => {
			if (!message?.requestId) return;
			if (message.id) heard.set(message.id, message);
			onCue(message.requestId);
			catchUp();
		},
		close: () => {
			closed = true;
			clearTimeout(retry);
		},
	};
};
