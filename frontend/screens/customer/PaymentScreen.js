import { Screen } from "../../components";

export const PaymentScreen = () => <Screen title="Payment" />;
