import { Component } from "react";
import { i18n } from "../locales";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

/** In place of a blank screen, offers to draw its children afresh. */
export class ErrorBoundary extends Component {
	state = { crashed: false };

	static getDerivedStateFromError() {
		return { crashed: true };
	}

	render() {
		if (!this.state.crashed) return this.props.children;
		return (
			<Screen contentStyle={{ justifyContent: "center" }}>
				<EmptyState
					icon="warning"
					tone="amber"
					title={i18n.t("common.crash.title")}
					hint={i18n.t("common.crash.hint")}
					action={{
						title: i18n.t("common.crash.restart"),
						onPress: () => this.setState({ crashed: false }),
					}}
				/>
			</Screen>
		);
	}
}
