import { Screen } from "../../components";

export const WalletScreen = () => <Screen title="Wallet" />;
