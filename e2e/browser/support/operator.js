/** The operator of every backend that the app's tests start. */
export const OPERATOR = {
	fullName: "Test Operator",
	phone: "+12025550100",
	password: "an operator's test password",
};
