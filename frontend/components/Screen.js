import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space, themedStyles } from "../theme";
import { Header } from "./Header";
import { usePullToRefresh } from "./usePullToRefresh";

/**
 * A screen's frame: a header when there is a `title`, a body that scrolls clear of the
 * keyboard and the system bars, and a sticky `footer`. A list brings its own scrolling
 * and padding: give it `scroll={false}`.
 */
export const Screen = ({
	scroll = true,
	footer,
	onRefresh,
	scrollRef,
	contentStyle,
	children,
	...header
}) => {
	const styles = useStyles();
	const { top, bottom } = useSafeAreaInsets();
	const refreshControl = usePullToRefresh(onRefresh);
	const clearOfHomeBar = { paddingBottom: bottom + space.gutter };

	return (
		<KeyboardAvoidingView behavior="padding" style={styles.screen}>
			{header.title ? <Header {...header} /> : <View style={{ height: top }} />}
			{scroll ? (
				<ScrollView
					ref={scrollRef}
					// A keyboard must be able to scroll a body that holds no control.
					tabIndex={0}
					keyboardShouldPersistTaps="handled"
					refreshControl={refreshControl}
					contentContainerStyle={[
						styles.content,
						!footer && clearOfHomeBar,
						contentStyle,
					]}
				>
					{children}
				</ScrollView>
			) : (
				<View style={styles.fill}>{children}</View>
			)}
			{footer && <View style={[styles.footer, clearOfHomeBar]}>{footer}</View>}
		</KeyboardAvoidingView>
	);
};

const useStyles = themedStyles(({ colors }) => ({
	screen: { flex: 1, backgroundColor: colors.page },
	fill: { flex: 1 },
	content: { flexGrow: 1, gap: space.gap, padding: space.gutter },
	footer: {
		gap: space.gap,
		paddingTop: space.gap,
		paddingHorizontal: space.gutter,
		backgroundColor: colors.card,
		borderTopWidth: 1,
		borderColor: colors.border,
	},
}));
