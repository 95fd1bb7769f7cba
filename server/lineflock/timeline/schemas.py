from lineflock.drawings.schemas import LayerSchema
from lineflock.operations.schemas import OperationPage


class TimelinePage(OperationPage):
    initial_layers: list[LayerSchema]
    """The layers before the first operation."""
    sequence_number: int
    """The head of the log, which is also the total number of operations."""
