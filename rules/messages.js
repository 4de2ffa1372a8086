import { LIMITS } from "./vocabulary.js";

/** What people read beside a field that breaks an input rule, in the app and on the API. */
export const messages = {
	required: "Fill this in.",
	notText: "This must be text.",
	notBoolean: "This must be true or false.",
	notObject: "Send a JSON object.",
	unprintable: "Remove the unprintable characters.",
	tooLong: max => `Use at most ${max} characters.`,
	oneOf: options => `Choose one of: ${options.join(", ")}.`,
	id: "This is not a valid id.",
	cursor: "This cursor is not valid. Start again from the first page.",
	phone: "Enter a full phone number. For another country, start with + and its code.",
	passwordShort: `Use at least ${LIMITS.passwordMin} characters.`,
	passwordLong: `Use a shorter password: at most ${LIMITS.passwordBytes} bytes.`,
	code: `Enter the ${LIMITS.codeDigits} digits from the text message.`,
	plate:
		"Use 2 to 12 letters, digits and dashes. For a longer plate, leave out the spaces.",
	year: "Enter a year with four digits, from 1885 to 2100.",
	latitude: "Latitude must be a number from -90 to 90, such as 48.5107.",
	longitude: "Longitude must be a number from -180 to 180, such as 18.9576.",
	radius: "The radius must be a number of metres from 1 to 20000000.",
	coordinates: "Enter latitude, then longitude, such as 48.5107, 18.9576.",
	positionNeeded: "Your location is needed to go available.",
	vehicleTypes: "Choose at least one vehicle type.",
	pricesEmpty: "Give a price for at least one problem.",
	pricesRepeated: "Give only one price for each problem.",
	priceNotNumber: "Enter the price as a number.",
	priceNotPositive: "The price must be more than zero.",
	priceNotMinorUnits: "The price must be a whole number of minor units, such as cents.",
	priceTooHigh: "This price is above the highest one allowed.",
	priceDecimals: (currency, decimals) =>
		decimals === 0
			? `${currency} has no decimal places.`
			: `${currency} has ${decimals} decimal places. Write thousands without a separator.`,
	stars: "Choose 1 to 5 stars.",
};
