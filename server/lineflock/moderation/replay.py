"""Computes the state that a drawing would have without some of its operations."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any, NamedTuple

Properties = Mapping[str, Any]


class HistoryEntry(NamedTuple):
    payload: Properties | None
    is_reverted: bool


class PathReplay(NamedTuple):
    # The payload without the reverted entries, or None if the path should not exist.
    target: dict[str, Any] | None
    # The payload of the last add or update.
    latest: Properties
    is_deleted: bool


def replay_path(history: Iterable[HistoryEntry]) -> PathReplay:
    """Replay one path's `history` without its reverted entries.

    Each payload holds the whole path, so an entry is credited only with the properties in
    which it differs from the previous payload. A path that a reverted entry added survives
    when a kept entry edited it, because deleting it would discard that edit.
    """
    properties: dict[str, Any] = {}
    latest: Properties = {}
    should_exist = False
    is_deleted = True
    for payload, is_reverted in history:
        is_deleted = payload is None
        if not is_reverted:
            should_exist = not is_deleted
        if payload is None:
            continue
        if not latest:
            properties = dict(payload)
        elif not is_reverted:
            properties |= diff_properties(latest, payload)
        latest = payload
    return PathReplay(properties if should_exist else None, latest, is_deleted)


def replay_layers(
    initial_layers: Sequence[Properties], payloads: Iterable[Properties]
) -> dict[str, dict[str, Any]]:
    """Apply `updateLayer` and `reorderLayers` payloads to `initial_layers`.

    Return the properties of each layer by its id, from the bottom up.
    """
    layers = {layer["id"]: select_layer_properties(layer) for layer in initial_layers}
    for payload in payloads:
        if "layerIds" in payload:
            layers = {layer_id: layers[layer_id] for layer_id in payload["layerIds"]}
        else:
            layers[payload["layerId"]] |= select_layer_properties(payload)
    return layers


def select_layer_properties(source: Properties) -> dict[str, Any]:
    return {name: source[name] for name in ("name", "visible", "locked") if name in source}


def diff_properties(before: Properties, after: Properties) -> dict[str, Any]:
    return {name: value for name, value in after.items() if value != before.get(name)}
