import bcrypt from "bcrypt";

const LOWEST_COST = 4;

/**
 * Has this process hash passwords at bcrypt's lowest cost. Nearly every test signs people up,
 * which at the real cost is a quarter of a suite's time. The system tests pay it in full.
 */
export const cheapenHashes = () => {
	const { hash } = bcrypt;
	bcrypt.hash = password => hash(password, LOWEST_COST);
};
