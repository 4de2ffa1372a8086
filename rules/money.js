import { messages } from "./messages.js";
import { plainNumerals } from "./typing.js";

// Intl's decimals are display habits (0 for HUF or IDR) and differ between phones.
// Minor units must mean the same here as at the payment service.
const NO_DECIMALS = "BIF CLP DJF GNF IRR JPY KMF KRW MGA PYG RWF UGX VND VUV XAF XOF XPF";
const THREE_DECIMALS = "BHD IQD JOD KWD LYD OMR TND";

export const currencyDecimals = currency => {
	if (NO_DECIMALS.includes(currency)) return 0;
	return THREE_DECIMALS.includes(currency) ? 3 : 2;
};

/** Minor units in and out. The rate is in basis points, and halves round up. */
export const splitPrice = (price, commissionBps) => {
	const commission = Math.floor((price * commissionBps + 5000) / 10_000);
	return { commission, providerNet: price - commission };
};

/** Minor units as they are typed in a form, such as `49.90`. */
export const priceToText = (amount, currency) => {
	const decimals = currencyDecimals(currency);
	return (amount / 10 ** decimals).toFixed(decimals);
};

const formatters = new Map();

/** Minor units for display. `locale` defaults to the device's. */
export const formatMoney = (amount, currency, locale) => {
	const decimals = currencyDecimals(currency);
	const key = `${currency} ${locale}`;
	if (!formatters.has(key)) {
		const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
		formatters.set(
			key,
			new Intl.NumberFormat(locale, { style: "currency", currency, ...digits }),
		);
	}
	return formatters.get(key).format(amount / 10 ** decimals);
};

// Thousands in threes, or in the Indian manner, under one kind of separator.
const GROUPED = /^[1-9]\d{0,2}([., '\u2019])(?:\d{2,3}\1)*\d{3}$/;
const isWhole = text => /^\d*$/.test(text) || GROUPED.test(text);

const splitAtDecimalMark = (text, decimals) => {
	const [, whole, mark, fraction] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
	const marksThousands =
		!mark || whole.includes(mark) || (!decimals && GROUPED.test(text));
	return marksThousands ? [text, ""] : [whole, fraction];
};

/**
 * A typed price as `{ amount }` in minor units, or `{ problem }`. A lone mark before three
 * digits is never guessed to mean thousands where the currency has decimals.
 */
export const parsePrice = (typed, currency) => {
	const decimals = currencyDecimals(currency);
	const text = plainNumerals(typed)
		.replace(new RegExp(`\\p{Sc}|${currency}`, "giu"), "")
		.trim();
	if (text.startsWith("-")) return { problem: messages.priceNotPositive };

	const [whole, fraction] = splitAtDecimalMark(text, decimals);
	if (!/\d/.test(text) || !isWhole(whole)) return { problem: messages.priceNotNumber };
	if (fraction.length > decimals && (decimals > 0 || Number(fraction) > 0)) {
		return { problem: messages.priceDecimals(currency, decimals) };
	}
	const minor = fraction.slice(0, decimals).padEnd(decimals, "0");
	const amount = Number(whole.replace(/\D/g, "") + minor);
	return amount > 0 ? { amount } : { problem: messages.priceNotPositive };
};
