export const transferErrorStatuses = {
  import_not_utf8: 422,
  import_unknown_format: 422,
  import_malformed: 422,
  import_empty: 422,
  import_limit_exceeded: 422,
  weight_unit_required: 422,
  date_order_required: 422,
} as const;
