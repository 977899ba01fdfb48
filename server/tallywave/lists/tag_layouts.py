from tallywave.lists.schemas import ImportOptions, StockListFields


def inherit_tag_layout(version: StockListFields, other_version: StockListFields) -> ImportOptions:
    """Return the import options of `version`, which wins against `other_version`.

    A phone can refresh a list before it learns that another has corrected it. The refresh then
    takes over the correction's layout, for the next phone that pulls it to apply.
    """
    options, other_options = version.import_options, other_version.import_options
    has_same_tags = (
        version.mapping.get("epc") == other_version.mapping.get("epc")
        and options.tag_encoding == other_options.tag_encoding
    )
    layout = other_options.tag_layout or other_options.pending_tag_layout
    if options.tag_layout or not has_same_tags or not layout:
        return options
    return options.model_copy(update={"pending_tag_layout": layout})
