from tendero.accounts.models import Permission

# Recording a sale needs product search, so the orders permission reads products too.
PRODUCT_READ_PERMISSIONS = [Permission.CATALOG, Permission.STOCK, Permission.ORDERS]
