import { StyleSheet, View } from "react-native";
import Bar from "react-native-progress/Bar";
import { Row, Text } from "../../components";
import { useSecondsLeft } from "../../hooks/useSecondsLeft";
import { formatCountdown } from "../../locales/format";
import { space, useTheme } from "../../theme";

const URGENT_SECONDS = 60;

/** The time that the provider has left to answer, over a draining bar. */
export const AnswerCountdown = ({ request, label }) => {
	const { colors } = useTheme();
	const seconds = useSecondsLeft(request);
	if (seconds === null) return null;

	const allowed = (Date.parse(request.answerBy) - Date.parse(request.paidAt)) / 1000;
	const urgent = seconds < URGENT_SECONDS;
	const time = formatCountdown(seconds);
	return (
		<View accessible role="timer" aria-label={`${label}, ${time}`} style={styles.timer}>
			<Row spread>
				<Text variant="strong" tone="muted" style={styles.label}>
					{label}
				</Text>
				<Text variant="heading" tone={urgent ? "amber" : "text"} style={styles.time}>
					{time}
				</Text>
			</Row>
			<Bar
				animated={false}
				progress={seconds / allowed}
				width={null}
				height={6}
				borderWidth={0}
				borderRadius={3}
				color={urgent ? colors.amber : colors.fill}
				unfilledColor={colors.well}
			/>
		</View>
	);
};

const styles = StyleSheet.create({
	timer: { gap: space.small },
	label: { flexShrink: 1 },
	time: { fontVariant: ["tabular-nums"] },
});
