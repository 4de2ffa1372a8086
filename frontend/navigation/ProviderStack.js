import { ActiveJobScreen } from "../screens/provider/ActiveJobScreen";
import { DashboardScreen } from "../screens/provider/DashboardScreen";
import { ProfileScreen } from "../screens/provider/ProfileScreen";
import { ProviderSetupScreen } from "../screens/provider/ProviderSetupScreen";
import { RequestDetailScreen } from "../screens/provider/RequestDetailScreen";
import { WalletScreen } from "../screens/provider/WalletScreen";
import { AccountScreen } from "../screens/shared/AccountScreen";
import { Stack, STACK_OPTIONS } from "./Stack";

export const ProviderStack = () => (
	<Stack.Navigator screenOptions={STACK_OPTIONS}>
		<Stack.Screen name="Dashboard" component={DashboardScreen} />
		<Stack.Screen name="ProviderSetup" component={ProviderSetupScreen} />
		<Stack.Screen name="RequestDetail" component={RequestDetailScreen} />
		<Stack.Screen name="ActiveJob" component={ActiveJobScreen} />
		<Stack.Screen name="Wallet" component={WalletScreen} />
		<Stack.Screen name="Profile" component={ProfileScreen} />
		<Stack.Screen name="Account" component={AccountScreen} />
	</Stack.Navigator>
);
