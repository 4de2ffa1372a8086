import { NavigationContainer } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { QueryView, Screen } from "../components";
import { useSession } from "../hooks/useSession";
import { OperatorScreen } from "../screens/shared/OperatorScreen";
import { useGetConfigQuery } from "../store/config";
import { useGetMeQuery } from "../store/me";
import { navigationTheme, useTheme } from "../theme";
import { CustomerStack } from "./CustomerStack";
import { navigationRef } from "./navigationRef";
import { ProviderStack } from "./ProviderStack";
import { SignedOutStack } from "./SignedOutStack";
import { useBackButton } from "./useBackButton";

const STACKS = {
	customer: CustomerStack,
	provider: ProviderStack,
	operator: OperatorScreen,
};

const SignedIn = ({ user }) => {
	const me = useGetMeQuery();
	if (!user) {
		return (
			<Screen>
				<QueryView query={me}>{() => null}</QueryView>
			</Screen>
		);
	}
	const RoleStack = STACKS[user.role];
	return <RoleStack />;
};

/** Picks the stack for whoever is signed in. Each session starts with an empty history. */
export const RootNavigator = () => {
	const { t } = useTranslation();
	const theme = useTheme();
	const { status, user } = useSession();
	const onStateChange = useBackButton();
	useGetConfigQuery();

	return (
		<NavigationContainer
			key={status}
			ref={navigationRef}
			onStateChange={onStateChange}
			theme={navigationTheme(theme)}
			documentTitle={{ formatter: () => t("common.appName") }}
		>
			{status === "signedIn" ? <SignedIn user={user} /> : <SignedOutStack />}
		</NavigationContainer>
	);
};
