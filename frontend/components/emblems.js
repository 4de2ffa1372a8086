// The icon and tone that stand for each of the product's words, to spread as props.

export const PROBLEM_EMBLEMS = {
	accident: { icon: "accident", tone: "red" },
	brakes_clutch: { icon: "brakes", tone: "red" },
	fuel: { icon: "fuel", tone: "green" },
	towing: { icon: "towTruck", tone: "blue" },
	flat_tyre: { icon: "tyre", tone: "amber" },
	other: { icon: "more", tone: "muted" },
};

export const VEHICLE_EMBLEMS = {
	car: { icon: "car", tone: "blue" },
	motorcycle: { icon: "motorcycle", tone: "blue" },
};

export const KIND_EMBLEMS = {
	tow: { icon: "towTruck", tone: "blue" },
	mechanic: { icon: "mechanic", tone: "amber" },
	both: { icon: "towTruck", tone: "green" },
};

export const STATUS_EMBLEMS = {
	awaiting_payment: { icon: "card", tone: "muted" },
	paid: { icon: "hourglass", tone: "amber" },
	received: { icon: "eye", tone: "amber" },
	accepted: { icon: "navigate", tone: "blue" },
	arrived: { icon: "pin", tone: "blue" },
	completed: { icon: "checkCircle", tone: "green" },
	refused: { icon: "closeCircle", tone: "red" },
	expired: { icon: "time", tone: "red" },
	cancelled: { icon: "close", tone: "muted" },
	refunded: { icon: "refund", tone: "muted" },
};
