import { FlashList } from "@shopify/flash-list";
import { useDeferredValue, useMemo, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import { CardListItem } from "../../../components/CardListItem";
import { spacing } from "../../../components/theme";
import { useContentStyle } from "../../../components/useContentStyle";
import { useDataset } from "../../context/ServicesContext";
import { useDatasetSelector } from "../../context/useDatasetSelector";
import { addRecentPlace, clearRecentPlaces, selectRecentPlaces } from "../../redux/recentSearchesSlice";
import { NoResultsMessage } from "./NoResultsMessage";
import { PlaceRow } from "./PlaceRow";
import { RecentPlacesHeader, ResultsHeader } from "./PlaceListHeaders";
import { SearchExamples } from "./SearchExamples";
import { SearchField } from "./SearchField";
import { searchPlaceIndex } from "./searchPlaceIndex";

// FlashList otherwise keeps a row of the previous results in view, which scrolls the best match away.
const FIXED_SCROLL_POSITION = { disabled: true };

export function SearchScreen({ navigation }) {
  const dataset = useDataset();
  const dispatch = useDispatch();
  const contentStyle = useContentStyle();
  const listRef = useRef(null);
  const recentPlaces = useDatasetSelector(selectRecentPlaces);

  const [query, setQuery] = useState("");
  // Rendering the rows must not delay the next keystroke.
  const listedQuery = useDeferredValue(query.trim());
  const results = useMemo(() => searchPlaceIndex(dataset, listedQuery), [dataset, listedQuery]);
  const hasQuery = listedQuery !== "";
  const places = hasQuery ? results : recentPlaces;

  function changeQuery(nextQuery) {
    setQuery(nextQuery);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  function choosePlace(place) {
    Keyboard.dismiss();
    dispatch(addRecentPlace(place));
    navigation.popTo("Map", { focusCode: place.municipalityCode });
  }

  function submitQuery() {
    const submittedResults = searchPlaceIndex(dataset, query);
    if (submittedResults.length === 1) choosePlace(submittedResults[0]);
  }

  function renderHeader() {
    if (hasQuery) return <ResultsHeader results={results} />;
    return recentPlaces.length > 0 ? <RecentPlacesHeader onClear={() => dispatch(clearRecentPlaces())} /> : null;
  }

  return (
    <View style={styles.screen}>
      <SearchField
        query={query}
        paddingHorizontal={contentStyle.paddingHorizontal}
        onChangeQuery={changeQuery}
        onSubmit={submitQuery}
        onCancel={() => navigation.goBack()}
      />
      {/* One list serves every state, because a scroll view that mounts under an open keyboard gets no inset. */}
      <FlashList
        ref={listRef}
        data={places}
        renderItem={({ item, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === places.length - 1}>
            <PlaceRow place={item} query={listedQuery} onPress={() => choosePlace(item)} />
          </CardListItem>
        )}
        ListHeaderComponent={renderHeader()}
        ListEmptyComponent={hasQuery ? <NoResultsMessage /> : null}
        ListFooterComponent={hasQuery ? null : <SearchExamples onChooseQuery={changeQuery} />}
        ListFooterComponentStyle={places.length > 0 && styles.footerAfterRows}
        contentContainerStyle={contentStyle}
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footerAfterRows: { paddingTop: spacing.md },
});
