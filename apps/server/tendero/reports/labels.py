"""The text of a report export."""

from tendero.accounts.models import Language

ENGLISH_AND_SPANISH_LABELS = {
    "summary": ("Summary", "Resumen"),
    "orders": ("Orders", "Pedidos"),
    "lines": ("Lines", "Líneas"),
    "inventory": ("Inventory", "Inventario"),
    "business": ("Business", "Negocio"),
    "currency": ("Currency", "Moneda"),
    "date_from": ("From", "Desde"),
    "date_to": ("To", "Hasta"),
    "total_sales": ("Total sales", "Ventas totales"),
    "profit": ("Profit", "Ganancia"),
    "order_count": ("Orders", "Pedidos"),
    "customer_count": ("Customers", "Clientes"),
    "product_count": ("Products", "Productos"),
    "cost_value": ("Value at cost", "Valor al costo"),
    "sale_value": ("Value at selling price", "Valor a precio de venta"),
    "margin": ("Estimated margin", "Margen estimado"),
    "order": ("Order", "Pedido"),
    "date": ("Date", "Fecha"),
    "status": ("Status", "Estado"),
    "channel": ("Channel", "Canal"),
    "total": ("Total", "Total"),
    "cost": ("Cost", "Costo"),
    "customer": ("Customer", "Cliente"),
    "phone": ("Phone", "Teléfono"),
    "address": ("Delivery address", "Dirección de entrega"),
    "product": ("Product", "Producto"),
    "quantity": ("Quantity", "Cantidad"),
    "category": ("Category", "Categoría"),
    "barcode": ("Barcode", "Código de barras"),
    "stock": ("Stock", "Existencias"),
    "cost_price": ("Cost price", "Precio de costo"),
    "sale_price": ("Selling price", "Precio de venta"),
    "pending": ("Pending", "Pendiente"),
    "in_transit": ("In transit", "En camino"),
    "delivered": ("Delivered", "Entregado"),
    "cancelled": ("Cancelled", "Cancelado"),
    "storefront": ("Customer app", "App de clientes"),
    "staff": ("Taken by the team", "Tomado por el equipo"),
    "counter": ("Counter", "Mostrador"),
}


def get_label(key: str, language: str) -> str:
    english_label, spanish_label = ENGLISH_AND_SPANISH_LABELS[key]
    return spanish_label if language == Language.SPANISH else english_label
