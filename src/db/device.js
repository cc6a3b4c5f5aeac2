// Values that belong to this device alone, such as its sync cursor.

export async function readDeviceValues(sql) {
  const { all } = await sql.getFirstAsync(
    'SELECT json_group_object(key, json(value)) AS "all" FROM device',
  );
  return JSON.parse(all);
}

export function saveDeviceValues(sql, values) {
  return sql.runAsync('REPLACE INTO device SELECT value ->> 0, value -> 1 FROM json_each(?)', [
    JSON.stringify(Object.entries(values)),
  ]);
}
