import { useHeartbeat } from "../hooks/useHeartbeat";
import { useSession } from "../hooks/useSession";
import { DashboardScreen } from "../screens/provider/DashboardScreen";
import { ProfileScreen } from "../screens/provider/ProfileScreen";
import { ProviderSetupScreen } from "../screens/provider/ProviderSetupScreen";
import { RequestDetailScreen } from "../screens/provider/RequestDetailScreen";
import { WalletScreen } from "../screens/provider/WalletScreen";
import { AccountScreen } from "../screens/shared/AccountScreen";
import { Stack, STACK_OPTIONS } from "./Stack";
import { useNotifications } from "./useNotifications";

// A component of its own, so that each beat renders no screen again.
const Heartbeat = () => {
	useHeartbeat();
	return null;
};

/** Until a profile has been submitted, there is only Provider setup and the way to sign out. */
export const ProviderStack = () => {
	const { hasProviderProfile } = useSession().user;
	useNotifications();
	return (
		<>
			{hasProviderProfile && <Heartbeat />}
			<Stack.Navigator screenOptions={STACK_OPTIONS}>
				{hasProviderProfile ? (
					<Stack.Group>
						<Stack.Screen name="Dashboard" component={DashboardScreen} />
						<Stack.Screen name="RequestDetail" component={RequestDetailScreen} />
						<Stack.Screen name="Wallet" component={WalletScreen} />
						<Stack.Screen name="Profile" component={ProfileScreen} />
					</Stack.Group>
				) : (
					<Stack.Screen name="ProviderSetup" component={ProviderSetupScreen} />
				)}
				<Stack.Screen
					name="Account"
					component={AccountScreen}
					navigationKey={hasProviderProfile ? "open" : "gated"}
				/>
			</Stack.Navigator>
		</>
	);
};
