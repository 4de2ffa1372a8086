import { useSession } from "../hooks/useSession";
import { AddVehicleScreen } from "../screens/customer/AddVehicleScreen";
import { EditVehicleScreen } from "../screens/customer/EditVehicleScreen";
import { HomeScreen } from "../screens/customer/HomeScreen";
import { IncidentLocationScreen } from "../screens/customer/IncidentLocationScreen";
import { MyRequestsScreen } from "../screens/customer/MyRequestsScreen";
import { PaymentScreen } from "../screens/customer/PaymentScreen";
import { RateJobScreen } from "../screens/customer/RateJobScreen";
import { RequestStatusScreen } from "../screens/customer/RequestStatusScreen";
import { SelectVehicleScreen } from "../screens/customer/SelectVehicleScreen";
import { VehiclesScreen } from "../screens/customer/VehiclesScreen";
import { AccountScreen } from "../screens/shared/AccountScreen";
import { Stack, STACK_OPTIONS } from "./Stack";
import { useNotifications } from "./useNotifications";

/** Until a first vehicle has been saved, Home and all that lies behind it do not exist. */
export const CustomerStack = () => {
	const { hasSavedVehicle } = useSession().user;
	useNotifications();
	return (
		<Stack.Navigator screenOptions={STACK_OPTIONS}>
			{hasSavedVehicle && (
				<Stack.Group>
					<Stack.Screen name="Home" component={HomeScreen} />
					<Stack.Screen name="SelectVehicle" component={SelectVehicleScreen} />
					<Stack.Screen name="IncidentLocation" component={IncidentLocationScreen} />
					<Stack.Screen name="Payment" component={PaymentScreen} />
					<Stack.Screen name="RequestStatus" component={RequestStatusScreen} />
					<Stack.Screen name="RateJob" component={RateJobScreen} />
					<Stack.Screen name="MyRequests" component={MyRequestsScreen} />
					<Stack.Screen name="Vehicles" component={VehiclesScreen} />
					<Stack.Screen name="EditVehicle" component={EditVehicleScreen} />
				</Stack.Group>
			)}
			<Stack.Group navigationKey={hasSavedVehicle ? "open" : "gated"}>
				<Stack.Screen name="AddVehicle" component={AddVehicleScreen} />
				<Stack.Screen name="Account" component={AccountScreen} />
			</Stack.Group>
		</Stack.Navigator>
	);
};
