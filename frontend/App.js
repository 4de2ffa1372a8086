import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo, useState } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ThemeProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";
import { ErrorBoundary, OfflineContext, Toasts } from "./components";
import { useOffline } from "./hooks/useOffline";
import { useSession } from "./hooks/useSession";
import { RootNavigator } from "./navigation/RootNavigator";
import { createStore, startStore } from "./store";
import { paperTheme, themedStyles, useFontsSettled, useTheme } from "./theme";

preventAutoHideAsync();

const Shell = () => {
	const styles = useStyles();
	const theme = useTheme();
	const paper = useMemo(() => paperTheme(theme), [theme]);
	const offline = useOffline();
	const { status } = useSession();
	const ready = useFontsSettled() && status !== "restoring";

	useEffect(() => {
		if (ready) hide();
	}, [ready]);

	return (
		<GestureHandlerRootView style={styles.window}>
			<StatusBar style="auto" />
			<ThemeProvider theme={paper}>
				<OfflineContext value={offline}>
					<View style={styles.column}>
						<ErrorBoundary>{ready && <RootNavigator />}</ErrorBoundary>
						<Toasts />
					</View>
				</OfflineContext>
			</ThemeProvider>
		</GestureHandlerRootView>
	);
};

export const App = () => {
	const [store] = useState(createStore);
	useEffect(() => startStore(store), [store]);

	return (
		<StoreProvider store={store}>
			<SafeAreaProvider>
				<Shell />
			</SafeAreaProvider>
		</StoreProvider>
	);
};

const useStyles = themedStyles(({ colors }) => ({
	window: { flex: 1, alignItems: "center", backgroundColor: colors.page },
	// On a tablet or a desktop the app keeps to a column of about a phone's width.
	column: {
		flex: 1,
		width: "100%",
		maxWidth: 560,
		overflow: "hidden",
		boxShadow: `0px 0px 0px 1px ${colors.border}`,
	},
}));
