import { useEffect, useEffectEvent, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { themedStyles, useTheme } from "../../../theme";
import { Text } from "../../Text";
import { unwrap } from "../geometry";
import { layOut } from "../layOut";
import { layerOf, MarkerMark, PIN_LAYER, PinMark } from "../marks";
import { useCamera } from "../useCamera";
import { Land, Mark, Ring, Tiles } from "./layers";
import { useLeaflet } from "./useLeaflet";

const NONE = [];
// With no streets to show, a closer view would be blank.
const LEAST_SPAN_M = { tiles: 800, drawn: 9000 };
const MARGIN = { side: 44, top: 52, bottom: 32 };
const DATE_LINE_IN_SIGHT = 150;

export const LeafletMap = ({
	pin,
	rough,
	markers = NONE,
	ringM,
	accuracyM,
	frame,
	frameKey,
	inset,
	still,
	label,
	onMovePin,
	onPressMarker,
	land,
	towns,
	tiles,
	onView,
}) => {
	const { t } = useTranslation();
	const { colors, tones } = useTheme();
	const styles = useStyles();
	const { attach, map, sized, view } = useLeaflet(still);
	const { top = 0, bottom = 0 } = inset ?? {};

	const { place } = useCamera({
		...{ pin, markers, frame, frameKey, onMovePin },
		leastSpanM: LEAST_SPAN_M[tiles ? "tiles" : "drawn"],
		ready: sized,
		show: ({ lat, lng, latSpan, lngSpan }) =>
			map.fitBounds(
				[-0.5, 0.5].map(side => [lat + side * latSpan, lng + side * lngSpan]),
				{
					paddingTopLeft: [MARGIN.side, top + MARGIN.top],
					paddingBottomRight: [MARGIN.side, bottom + MARGIN.bottom],
				},
			),
	});
	const placeAt = ({ lat, lng }) => place(lat, lng);

	const click = useEffectEvent(event => placeAt(event.latlng));
	useEffect(() => {
		const listener = event => click(event);
		map?.on("click", listener);
		return () => map?.off("click", listener);
	}, [map]);
	useEffect(() => {
		if (view) onView?.({ ...view, lng: unwrap(view.lng, 0) });
	}, [view, onView]);

	const pixelsPerDegree = view?.pixelsPerDegree;
	const shown = useMemo(
		() => pixelsPerDegree && layOut({ pin, markers, towns, pixelsPerDegree }),
		[pin, markers, towns, pixelsPerDegree],
	);
	const at = ({ lat, lng }) => ({ map, lat, lng: unwrap(lng, view.lng) });

	return (
		<>
			<div
				ref={attach}
				role="group"
				aria-label={label}
				style={{
					position: "absolute",
					inset: 0,
					zIndex: 0,
					background: colors.map[land ? "water" : "land"],
					pointerEvents: still ? "none" : "auto",
				}}
			/>
			{shown && (
				<>
					{tiles && <Tiles map={map} url={tiles.url} />}
					{land && <Land map={map} land={land} colors={colors.map} />}
					{land && Math.abs(view.lng) > DATE_LINE_IN_SIGHT && (
						<Land
							{...{ map, land }}
							colors={colors.map}
							shift={360 * Math.sign(view.lng)}
						/>
					)}
					{Boolean(ringM) && (
						<Ring {...at(pin)} radius={ringM} color={colors.blue} dashArray="6 6" />
					)}
					{Boolean(accuracyM) && (
						<Ring
							{...at(pin)}
							radius={accuracyM}
							color={tones.blue.edge}
							fillColor={tones.blue.tint}
						/>
					)}
					{shown.towns.map(town => (
						<Mark key={`${town.lat} ${town.lng}`} {...at(town)}>
							<Text variant="caption" tone="muted" style={styles.town}>
								{town.name}
							</Text>
						</Mark>
					))}
					{shown.markers.map(marker => (
						<Mark
							key={marker.id}
							{...at(marker)}
							layer={layerOf(marker)}
							onPress={onPressMarker && (() => onPressMarker(marker.id))}
						>
							<MarkerMark {...marker} />
						</Mark>
					))}
					<Mark standing {...at(pin)} layer={PIN_LAYER} onDrop={onMovePin && placeAt}>
						<PinMark rough={rough} />
					</Mark>
				</>
			)}
			<Text tone="muted" style={[styles.credit, { bottom: bottom + 4 }]}>
				{tiles ? tiles.attribution : t("search.map.credit")}
			</Text>
		</>
	);
};

const useStyles = themedStyles(({ colors }) => ({
	town: { textShadow: `0px 0px 3px ${colors.map.land}` },
	credit: {
		position: "absolute",
		left: 12,
		paddingHorizontal: 4,
		borderRadius: 4,
		fontSize: 10,
		lineHeight: 14,
		backgroundColor: colors.map.land,
		pointerEvents: "none",
	},
}));
