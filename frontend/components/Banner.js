import { useEffect } from "react";
import { AccessibilityInfo, Platform, StyleSheet, View } from "react-native";
import { radius, space, TOUCH, useTheme } from "../theme";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";

/** A tinted notice. `action` is the props of a small button at its end. */
export const Banner = ({
	icon = "info",
	tone = "blue",
	title,
	message,
	action,
	...rest
}) => {
	const { wash, edge } = useTheme().tones[tone];
	const spoken = rest["aria-live"] && [title, message].filter(Boolean).join(". ");
	useEffect(() => {
		// iOS has no live regions.
		if (spoken && Platform.OS === "ios")
			AccessibilityInfo.announceForAccessibility(spoken);
	}, [spoken]);

	return (
		<Row
			wrap
			gap={0}
			style={[styles.banner, { backgroundColor: wash, borderColor: edge }]}
			{...rest}
		>
			<Row gap={10} style={styles.notice}>
				<Icon name={icon} tone={tone} />
				<View style={styles.words}>
					{Boolean(title) && <Text variant="strong">{title}</Text>}
					<Text variant="small">{message}</Text>
				</View>
			</Row>
			{action && <Button compact variant="quiet" {...action} />}
		</Row>
	);
};

const styles = StyleSheet.create({
	banner: {
		justifyContent: "flex-end",
		minHeight: TOUCH,
		borderRadius: radius.input,
		borderWidth: 1,
	},
	notice: { flexGrow: 1, flexBasis: 190, padding: space.gap },
	words: { flex: 1 },
});
